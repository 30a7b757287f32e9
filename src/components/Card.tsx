import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { createStyleHook, RADII, SKY_GRADIENTS, type SkyName, SPACING, useTheme } from '@/theme';

import { AppText } from './AppText';
import { GradientFill } from './Gradient';

interface CardProps extends ViewProps {
  /** A faint golden gradient. */
  isAccented?: boolean;
  /** A sky gradient, for `onSky` content. */
  sky?: SkyName;
}

export function Card({ isAccented, sky, style, children, ...viewProps }: CardProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <View style={[styles.card, style]} {...viewProps}>
      {isAccented && (
        <GradientFill
          colors={[colors.accentSurface, colors.surface]}
          borderRadius={RADII.card}
          isDiagonal
        />
      )}
      {sky && <GradientFill colors={SKY_GRADIENTS[sky]} borderRadius={RADII.card} isDiagonal />}
      {sky && <View style={styles.skyOutline} />}
      {children}
    </View>
  );
}

export function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
}

export function SectionTitle({ children }: { children: string }): ReactElement {
  return (
    <AppText
      role="heading"
      variant="captionStrong"
      color="textMuted"
      style={useStyles().sectionTitle}
    >
      {children}
    </AppText>
  );
}

/** A card with a divider between its rows. */
export function ListCard({
  title,
  children,
}: {
  title?: string;
  children: ReactNode;
}): ReactElement {
  const styles = useStyles();

  return (
    <>
      {title !== undefined && <SectionTitle>{title}</SectionTitle>}
      <Card style={styles.list}>
        {Children.toArray(children)
          .filter(isValidElement)
          .map((row, index) => (
            <Fragment key={row.key}>
              {index > 0 && <Divider />}
              {row}
            </Fragment>
          ))}
      </Card>
    </>
  );
}

const useStyles = createStyleHook((colors) => ({
  card: {
    padding: SPACING.lg,
    gap: SPACING.md,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
    boxShadow: `0 4px 14px ${colors.shadow}`,
  },
  skyOutline: {
    position: 'absolute',
    inset: 0,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.skyControl,
  },
  list: { paddingVertical: SPACING.xs, gap: 0 },
  divider: { height: 1, backgroundColor: colors.border },
  sectionTitle: { marginTop: SPACING.sm, marginBottom: -SPACING.xs, marginLeft: SPACING.sm },
}));
