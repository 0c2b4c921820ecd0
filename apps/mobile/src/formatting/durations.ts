import { MINUTE_MS } from '@company-manager/domain';

/** Formats whole minutes as `45 min`, `8 h` or `8 h 5 min`. */
export function formatDuration(durationMinutes: number): string {
  const hours = Math.floor(durationMinutes / 60);
  const minutes = durationMinutes % 60;
  if (hours === 0) {
    return `${minutes} min`;
  }
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** Returns `just now` or, for example, `4 min ago`. */
export function formatAge(instant: string, nowMs: number): string {
  const ageMinutes = Math.floor((nowMs - Date.parse(instant)) / MINUTE_MS);
  return ageMinutes < 1 ? 'just now' : `${formatDuration(ageMinutes)} ago`;
}

/** Formats the time since `instant` as `H:MM:SS`. */
export function formatElapsedTime(instant: string, nowMs: number): string {
  const seconds = Math.max(0, Math.floor((nowMs - Date.parse(instant)) / 1000));
  const padDigits = (value: number) => String(value).padStart(2, '0');
  return `${Math.floor(seconds / 3600)}:${padDigits(Math.floor(seconds / 60) % 60)}:${padDigits(seconds % 60)}`;
}
