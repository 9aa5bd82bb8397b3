import { createContext, useContext, type ReactElement, type ReactNode } from 'react';

import { MAX_FIXED_FONT_SCALE, MAX_FONT_SCALE } from '@/constants/theme';

const MaxFontScaleContext = createContext(MAX_FONT_SCALE);

export function useMaxFontScale(): number {
  return useContext(MaxFontScaleContext);
}

/** Limits the text size of bars and controls that cannot scroll. */
export function FontScaleLimit({ children }: { children: ReactNode }): ReactElement {
  return <MaxFontScaleContext value={MAX_FIXED_FONT_SCALE}>{children}</MaxFontScaleContext>;
}
