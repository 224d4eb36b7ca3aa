export { UnknownLinkScreen as default } from '@/features/navigation/components/UnknownLinkScreen';
