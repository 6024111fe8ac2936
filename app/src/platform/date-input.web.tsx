import type { DateInputProps } from './date-input';

export function DateInput({ label, mode, value, onChange, locale, errorId, className, textStyle }: DateInputProps) {
  return (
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
  );
}
