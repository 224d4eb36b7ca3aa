import Feather from '@expo/vector-icons/Feather';
import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import { FONTS } from '@/constants/typography';
import { useServices } from '@/context/ServicesContext';
import codeFont from '../../../../assets/fonts/JetBrainsMonoNL-Regular.ttf';
import boldFont from '../../../../assets/fonts/OpenSauceOne-Bold.ttf';
import italicFont from '../../../../assets/fonts/OpenSauceOne-Italic.ttf';
import regularFont from '../../../../assets/fonts/OpenSauceOne-Regular.ttf';
import semiboldFont from '../../../../assets/fonts/OpenSauceOne-SemiBold.ttf';
import { loadStoredData } from '../loadStoredData';

const FONT_SOURCES = {
  ...Feather.font,
  [FONTS.regular]: regularFont,
  [FONTS.italic]: italicFont,
  [FONTS.semibold]: semiboldFont,
  [FONTS.bold]: boldFont,
  [FONTS.code]: codeFont,
};

/** Loads the fonts and the stored data. After a font error the app runs with system fonts. */
export function useIsAppReady(): boolean {
  const { storage } = useServices();
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const [isDataLoaded, setIsDataLoaded] = useState(false);

  useEffect(() => {
    void loadStoredData(storage).then(() => setIsDataLoaded(true));
  }, [storage]);

  return isDataLoaded && (areFontsLoaded || fontError !== null);
}
