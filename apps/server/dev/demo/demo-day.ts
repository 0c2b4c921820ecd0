export interface DemoDay {
  /** 0 on the company's first day. */
  index: number;
  date: string;
  isToday: boolean;
  openingTimeMs: number;
  /** For today, this is not after the current time. */
  closingTimeMs: number;
}
