import { useContext, useState } from 'react';
import { useTheme } from '../../services/theme/index.js';
import { BROWSER_FONT_FAMILY } from '../../styles/tokens.js';
import { EnterKeyContext } from './focus.js';
import { InputBox } from './InputFrame.js';

// Without a maximum, browsers accept six-digit years.
const LATEST_DATE = '9999-12-31';

export function BrowserDatePicker({ mode, label, value, onChange, min, max = LATEST_DATE, hasError, disabled, style }) {
  const { colors, sizes, spacing, typography } = useTheme();
  const onEnter = useContext(EnterKeyContext);
  const [isFocused, setIsFocused] = useState(false);
  return (
    <InputBox isFocused={isFocused} hasError={hasError} style={style}>
      <input
        type={mode}
        aria-label={label}
        aria-invalid={hasError}
        value={value ?? ''}
        {...(mode === 'date' && { min, max })}
        disabled={disabled}
        onChange={(event) => onChange(event.target.value || null)}
        onKeyDown={(event) => event.key === 'Enter' && onEnter?.()}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={{
          flex: 1,
          minWidth: 0,
          minHeight: sizes.touchTarget,
          padding: `0 ${spacing.md}px`,
          border: 0,
          outline: 0,
          background: 'transparent',
          color: colors.text,
          fontFamily: BROWSER_FONT_FAMILY,
          fontSize: typography.body.fontSize,
        }}
      />
    </InputBox>
  );
}
