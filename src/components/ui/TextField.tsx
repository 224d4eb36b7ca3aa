import { useState, type ReactNode, type Ref } from 'react';
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import { RADIUS, SPACING } from '@/constants/layout';
import { FONTS } from '@/constants/typography';
import { useTheme } from '@/context/ThemeContext';

interface Props extends Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  label: string;
  isInvalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  containerStyle?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isInvalid,
  leading,
  trailing,
  containerStyle,
  style,
  ...inputProps
}: Props) {
  const { colors, colorScheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      style={[
        styles.container,
        { backgroundColor: colors.surface, borderColor: isFocused ? colors.accent : colors.border },
        isInvalid && { borderColor: colors.error },
        containerStyle,
      ]}
    >
      {leading}
      <TextInput
        aria-label={label}
        keyboardAppearance={colorScheme}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.accent}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, { color: colors.text }, style]}
        {...inputProps}
      />
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    fontFamily: FONTS.regular,
    fontSize: 16,
    // The container's border is the focus indicator.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
