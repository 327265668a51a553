import { createThemedStyles } from '../../styles/createThemedStyles';
import { SCREEN_MARGIN, spacing } from '../../styles/tokens';

const OVERSCROLL_HEIGHT = 400;

export const themedStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  scrollContent: { flexGrow: 1 },
  body: { flexGrow: 1, gap: spacing.md, paddingHorizontal: SCREEN_MARGIN },
  bodyBelowHeader: { paddingTop: spacing.lg },
  // A mirror image continues the header's gradient while iOS bounces.
  overscrollFill: {
    position: 'absolute',
    top: -OVERSCROLL_HEIGHT,
    left: 0,
    right: 0,
    height: OVERSCROLL_HEIGHT,
    transform: [{ scaleY: -1 }],
  },
  statusBarBackdrop: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    backgroundColor: colors.background,
    pointerEvents: 'none',
  },
}));
