import type { ReactNode } from 'react';

export interface MastheadProps {
  title: string;
  /** A tab has no way back, and the tab bar beneath it. */
  isTab?: boolean;
  /** Beside the title. */
  action?: ReactNode;
  /** Under the title. */
  search?: ReactNode;
}

export interface ScreenProps extends MastheadProps {
  banner?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}
