import { FlashList, type FlashListRef } from '@shopify/flash-list';
import {
  type ReactElement,
  type ReactNode,
  useMemo,
  useRef,
  useState,
} from 'react';
import { View } from 'react-native';

import { CardSegment } from '../../components/Card/CardSegment';
import { Heading } from '../../components/Heading/Heading';
import { Text } from '../../components/Text/Text';
import type { Goal } from '../../domain/goal';
import type { DateOrder } from '../../domain/import/dateCell';
import {
  hasGoalQuestion,
  type SeriesPlan,
} from '../../domain/import/importPlan';
import type { LoadedImport } from '../../hooks/useImportFile';
import { useStyles } from '../../hooks/useStyles';
import { announceMessage } from '../../utils/announceMessage';
import { FileSummary } from './FileSummary';
import { ImportFooter } from './ImportFooter';
import { LeftOutCellRow } from './LeftOutCellRow';
import { ReviewChart } from './ReviewChart';
import { listReviewItems, type ReviewItem } from './reviewItems';
import { SeriesRow } from './SeriesRow';
import { themedStyles } from './styles';
import { useImportPlans } from './useImportPlans';
import { useTargetPicker } from './useTargetPicker';

interface ImportReviewProps {
  loadedImport: LoadedImport;
  goal: Goal;
  onChangeDateOrder(dateOrder: DateOrder): void;
}

function isUnanswered(item: ReviewItem, goal: Goal): boolean {
  return (
    item.type === 'series' &&
    item.plan.target.type === 'new' &&
    item.plan.target.countsTowardGoal === null &&
    hasGoalQuestion(item.plan, goal.type)
  );
}

function SectionHeading({
  title,
  description,
}: {
  title: string;
  description: string;
}): ReactNode {
  const styles = useStyles(themedStyles);
  return (
    <View style={styles.sectionHeading}>
      <Heading title={title} />
      <Text variant="caption" color="textSecondary">
        {description}
      </Text>
    </View>
  );
}

function IgnoredLabels({ labels }: { labels: string[] }): ReactNode {
  const styles = useStyles(themedStyles);
  return (
    labels.length > 0 && (
      <Text variant="caption" color="textSecondary" style={styles.footnote}>
        Not read as balances: {labels.join(', ')}.
      </Text>
    )
  );
}

export function ImportReview({
  loadedImport,
  goal,
  onChangeDateOrder,
}: ImportReviewProps): ReactNode {
  const styles = useStyles(themedStyles);
  const { file, records } = loadedImport;
  const { plans, hasEdits, setTarget } = useImportPlans(loadedImport);
  const chooseTarget = useTargetPicker(plans, records.holdings);
  const items = useMemo(() => listReviewItems(file, plans), [file, plans]);
  const listRef = useRef<FlashListRef<ReviewItem>>(null);
  const [isAnswerRequired, setIsAnswerRequired] = useState(false);

  function scrollToItem(index: number): void {
    listRef.current?.scrollToIndex({ index, animated: true });
  }

  function validateReview(): boolean {
    const index = items.findIndex(item => isUnanswered(item, goal));
    if (index >= 0) {
      setIsAnswerRequired(true);
      announceMessage('Choose Yes or No for each goal question first.');
      scrollToItem(index);
    }
    return index < 0;
  }

  async function changeTarget(plan: SeriesPlan): Promise<void> {
    const target = await chooseTarget(plan);
    if (target) {
      setTarget(plan.series.name, target);
    }
  }

  function renderItem({ item }: { item: ReviewItem }): ReactElement {
    if (item.type === 'heading') {
      return (
        <SectionHeading title={item.title} description={item.description} />
      );
    }
    return (
      <View style={styles.margins}>
        <CardSegment isFirst={item.isFirst} isLast={item.isLast}>
          {item.type === 'cell' ? (
            <LeftOutCellRow cell={item.cell} />
          ) : (
            <SeriesRow
              plan={item.plan}
              goal={goal}
              isAnswerRequired={isAnswerRequired}
              onPress={() => changeTarget(item.plan)}
              onChangeTarget={target =>
                setTarget(item.plan.series.name, target)
              }
            />
          )}
        </CardSegment>
      </View>
    );
  }

  return (
    <>
      <FlashList
        ref={listRef}
        data={items}
        renderItem={renderItem}
        getItemType={item => item.type}
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          <View style={styles.reviewHeader}>
            <ReviewChart plans={plans} records={records} />
            <FileSummary
              loadedImport={loadedImport}
              leftOutCellCount={
                items.filter(({ type }) => type === 'cell').length
              }
              onChangeDateOrder={onChangeDateOrder}
              onShowLeftOutCells={() =>
                scrollToItem(items.findIndex(({ type }) => type === 'cell') - 1)
              }
            />
          </View>
        }
        ListFooterComponent={<IgnoredLabels labels={file.ignoredLabels} />}
      />
      <ImportFooter
        plans={plans}
        goalId={goal.id}
        hasEdits={hasEdits}
        validateReview={validateReview}
      />
    </>
  );
}
