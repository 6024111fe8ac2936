const twoDigits = (value: number) => String(value % 60).padStart(2, '0');

/** 12:05, or 1:02:05, as every player writes it. */
export function clockTime(seconds: number) {
  const whole = Math.max(1, Math.round(seconds));
  const minutes = Math.floor(whole / 60);
  return `${minutes < 60 ? minutes : `${Math.floor(minutes / 60)}:${twoDigits(minutes)}`}:${twoDigits(whole)}`;
}
