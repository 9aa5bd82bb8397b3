/**
 * - `full`: a banner for each notice, with its buttons.
 * - `summary`: one card with a line for each warning.
 * - `first`: the most important notice, and the number of others.
 * - `count`: only the number of warnings.
 */
export type NoticeLayout = 'full' | 'summary' | 'first' | 'count';

interface NoticeConditions {
  warningCount: number;
  /** A warning is taller than a banner. */
  hasIllustration: boolean;
  isViewSmall: boolean;
  isTablet: boolean;
  hasLargeText: boolean;
}

/** More banners than this would reach the middle of a small phone's screen. */
const MAX_BANNER_COUNT = 2;
const MAX_SMALL_VIEW_BANNER_COUNT = 1;

export function selectNoticeLayout({
  warningCount,
  hasIllustration,
  isViewSmall,
  isTablet,
  hasLargeText,
}: NoticeConditions): NoticeLayout {
  if (isTablet) return hasLargeText && warningCount > MAX_BANNER_COUNT ? 'summary' : 'full';
  if (hasLargeText) return isViewSmall ? 'count' : 'first';
  if (isViewSmall && hasIllustration) return 'summary';
  const maxBannerCount = isViewSmall ? MAX_SMALL_VIEW_BANNER_COUNT : MAX_BANNER_COUNT;
  return warningCount > maxBannerCount ? 'summary' : 'full';
}
