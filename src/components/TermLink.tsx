import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';

import { type GlossaryTerm, translate } from '@/locales';
import { createStyleHook } from '@/theme';

import { AppText, type AppTextProps } from './AppText';
import { Touchable } from './Touchable';

interface TermLinkProps
  extends PropsWithChildren, Pick<AppTextProps, 'variant' | 'color' | 'maxFontSizeMultiplier'> {
  term: GlossaryTerm;
}

/** A term that opens its Glossary entry. `children` appear below it and extend the touch target. */
export function TermLink({ term, children, ...textProps }: TermLinkProps): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();

  return (
    <Touchable
      role="link"
      accessibilityHint={translate('glossary.linkHint')}
      onPress={() => navigation.navigate('Glossary', { term })}
    >
      <AppText variant="bodyMedium" style={styles.term} {...textProps}>
        {translate(`glossaryEntries.${term}.title`)}
      </AppText>
      {children}
    </Touchable>
  );
}

const useStyles = createStyleHook((colors) => ({
  term: {
    textDecorationLine: 'underline',
    textDecorationStyle: 'dotted',
    textDecorationColor: colors.textMuted,
  },
}));
