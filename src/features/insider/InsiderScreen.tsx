import { router } from 'expo-router';
import Newspaper from 'lucide-react-native/icons/newspaper';
import { useState, type ReactElement, type ReactNode } from 'react';
import type { Option } from '@/components/ui/Chip';
import { ChipRow } from '@/components/ui/ChipRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { TabHeader } from '@/components/ui/Header';
import { QueryList, usePagedItems } from '@/components/ui/QueryList';
import { Screen } from '@/components/ui/Screen';
import { ArticleRow } from './ArticleRow';
import { ArticleListSkeleton } from './ArticleSkeletons';
import { LeadStory } from './LeadStory';
import { useArticles } from './queries';
import type { ArticleCategory } from './types';

const FILTER_OPTIONS: Option<ArticleCategory | undefined>[] = [
  { value: undefined, label: 'All' },
  { value: 'news', label: 'News' },
  { value: 'editorial', label: 'Editorials' },
  { value: 'feature', label: 'Features' },
];

export function InsiderScreen(): ReactNode {
  const [category, setCategory] = useState<ArticleCategory>();
  const query = useArticles({ category });
  const articles = usePagedItems(query);

  function renderEmptyState(): ReactElement {
    if (!category) {
      return (
        <EmptyState
          icon={Newspaper}
          title="No stories yet"
          message="News, editorials and features from the agency will appear here."
        />
      );
    }
    return (
      <EmptyState
        icon={Newspaper}
        title="Nothing in this section yet"
        message="Have a look at the rest of Insider."
        action={{ label: 'Show all stories', onPress: () => setCategory(undefined) }}
      />
    );
  }

  return (
    <Screen header={<TabHeader overline="Stories from Chhavi" title="Insider" />}>
      <ChipRow options={FILTER_OPTIONS} value={category} onChange={setCategory} />
      <QueryList
        key={category}
        query={query}
        rows={articles}
        keyExtractor={(article) => article.id}
        getItemType={(_article, index) => (index === 0 ? 'lead' : 'row')}
        skeleton={<ArticleListSkeleton hasLeadStory />}
        emptyState={renderEmptyState()}
        renderItem={({ item: article, index }) => {
          const Story = index === 0 ? LeadStory : ArticleRow;
          return <Story article={article} onPress={() => router.push(`/articles/${article.id}`)} />;
        }}
      />
    </Screen>
  );
}
