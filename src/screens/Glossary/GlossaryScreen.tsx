import { memo, type ReactElement, useCallback, useDeferredValue, useRef, useState } from 'react';
import { KeyboardAvoidingView, type LayoutChangeEvent, ScrollView, View } from 'react-native';

import { AppText, Card, MessageCard, Screen, SearchField, StackHeader } from '@/components';
import { useContentStyle } from '@/hooks';
import { searchGlossary, translate } from '@/locales';
import type { RootScreenProps } from '@/navigation/routes';
import { createStyleHook, SPACING } from '@/theme';

import { AngleDiagram } from './AngleDiagram';

interface EntryCardProps {
  title: string;
  body: string;
  /** Set only on the entry that a link opened, which is highlighted. */
  onHighlightLayout?: (event: LayoutChangeEvent) => void;
}

const EntryCard = memo(function EntryCard({
  title,
  body,
  onHighlightLayout,
}: EntryCardProps): ReactElement {
  const styles = useStyles();
  const isHighlighted = onHighlightLayout !== undefined;

  return (
    <Card
      isAccented={isHighlighted}
      testID={isHighlighted ? 'highlighted-entry' : 'glossary-entry'}
      onLayout={onHighlightLayout}
      style={[styles.entry, isHighlighted && styles.highlightedEntry]}
    >
      <AppText role="heading" variant="time" style={styles.entryTitle}>
        {title}
      </AppText>
      <AppText variant="subhead" color={isHighlighted ? 'text' : 'textMuted'}>
        {body}
      </AppText>
    </Card>
  );
});

export function GlossaryScreen({ route }: RootScreenProps<'Glossary'>): ReactElement {
  const styles = useStyles();
  const scrollRef = useRef<ScrollView>(null);
  const [highlightedTerm, setHighlightedTerm] = useState(route.params.term);
  const [query, setQuery] = useState('');
  const resultQuery = useDeferredValue(query.trim());
  const entries = searchGlossary(resultQuery);

  const scrollToEntry = useCallback(({ nativeEvent }: LayoutChangeEvent) => {
    scrollRef.current?.scrollTo({ y: nativeEvent.layout.y - SPACING.xs, animated: false });
  }, []);

  function changeQuery(text: string): void {
    setQuery(text);
    setHighlightedTerm(undefined);
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.container}>
      <Screen>
        <StackHeader title={translate('glossary.title')} />
        <View style={styles.search}>
          <SearchField
            label={translate('glossary.search')}
            value={query}
            onChangeText={changeQuery}
          />
        </View>
        <ScrollView ref={scrollRef} contentContainerStyle={useContentStyle('stack')}>
          {resultQuery === '' && <AngleDiagram />}
          {entries.length === 0 && (
            <MessageCard
              icon="search"
              title={translate('glossary.noResults.title')}
              message={translate('glossary.noResults.message')}
            />
          )}
          {entries.map(({ key, title, body }) => (
            <EntryCard
              key={key}
              title={title}
              body={body}
              onHighlightLayout={key === highlightedTerm ? scrollToEntry : undefined}
            />
          ))}
        </ScrollView>
      </Screen>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyleHook((colors) => ({
  container: { flex: 1 },
  search: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
  entry: { gap: SPACING.xs },
  highlightedEntry: { boxShadow: `0 0 0 2px ${colors.primary}` },
  entryTitle: { fontSize: 20 },
}));
