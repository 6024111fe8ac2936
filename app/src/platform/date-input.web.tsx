import { Text } from 'react-native';

import type { DateInputProps } from './date-input';

export function DateInput({
  label,
  mode,
  value,
  onChange,
  shownValue,
  locale,
  errorId,
  className,
  textStyle,
}: DateInputProps) {
  return (
    <>
      <input
        type={mode}
        aria-label={label}
        aria-invalid={Boolean(errorId)}
        aria-describedby={errorId}
        lang={locale}
        // Without it, browsers take years of six digits.
        max={mode === 'date' ? '9999-12-31' : undefined}
        value={value}
        onChange={(event) => onChange(event.target.value)}
        className={className}
        style={{
          fontFamily: textStyle.fontFamily,
          fontSize: textStyle.fontSize,
          color: textStyle.color as string,
          colorScheme: 'light dark',
          boxSizing: 'border-box',
          minWidth: 0,
          width: '100%',
        }}
      />
      {/* The input orders day and month by the browser's language, which may not be the app's. */}
      {mode === 'date' && value ? (
        <Text className="pt-1 opacity-70" style={[textStyle, { fontSize: 14 }]}>
          {shownValue}
        </Text>
      ) : null}
    </>
  );
}
