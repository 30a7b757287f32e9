import type { DayPeriod, GoldenHour, GoldenWindow } from '@/domain/solar';
import type { SelectionProps } from '@/hooks';

export interface GoldenPeriodProps extends SelectionProps {
  goldenHour: GoldenHour;
  period: DayPeriod;
}

export interface GoldenWindowProps extends SelectionProps {
  goldenWindow: GoldenWindow;
}
