import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { CategoryBadge } from '../../components/CategoryBadge';
import { ListRow } from '../../components/ListRow';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { listIgnoredColumnNames } from '../../domain/csv/columnMapping';
import { getNewCategoryAppearance } from '../../domain/csv/importPlan';
import { AnswersSection } from './AnswersSection';
import { ChooseFileFooter } from './ChooseFileFooter';
import { EntryRow } from './EntryRow';
import { PlanSummary } from './PlanSummary';
import { PreviewSection } from './PreviewSection';
import { ProblemRow } from './ProblemRow';
import { SkippedCounts } from './SkippedCounts';
import { TaskFooter } from './TaskFooter';
import type { StepProps } from './useImportFlow';

export function PreviewStep({
  flow,
  draft,
  preview,
  plan,
}: StepProps<'preview'>): ReactElement {
  const { t } = useTranslation();
  const ignoredNames = listIgnoredColumnNames(draft.table, draft.mappings);
  return (
    <>
      <ScreenScrollView>
        <PlanSummary plan={plan} fileName={draft.fileName} />
        <SkippedCounts plan={plan} />
        <PreviewSection
          title={t('csvImport.preview.problems', {
            count: plan.problems.length,
          })}
          note={t('csvImport.preview.problemsNote')}
          items={plan.problems}
          renderItem={problem => <ProblemRow problem={problem} />}
        />
        <PreviewSection
          title={t('csvImport.preview.reversed', {
            count: plan.reversedEntries.length,
          })}
          note={t(`csvImport.preview.reversedNote.${plan.recordType}`)}
          items={plan.reversedEntries}
          renderItem={entry => <EntryRow entry={entry} />}
        />
        <PreviewSection
          title={t('csvImport.preview.newCategories', {
            count: plan.newCategories.length,
          })}
          items={plan.newCategories}
          renderItem={category => (
            <ListRow
              leading={
                <CategoryBadge category={getNewCategoryAppearance(category)} />
              }
              title={category.name}
              subtitle={t(`csvImport.kinds.${category.kind}`)}
            />
          )}
        />
        <PreviewSection
          title={t(`csvImport.preview.entries.${plan.recordType}`, {
            count: plan.entries.length,
          })}
          items={plan.entries}
          renderItem={entry => <EntryRow entry={entry} />}
        />
        {preview.questions.length > 0 && (
          <AnswersSection
            preview={preview}
            recordType={plan.recordType}
            onChange={
              flow.isBusy
                ? undefined
                : () => flow.showStep({ name: 'questions', draft, preview })
            }
          />
        )}
        {ignoredNames.length > 0 && (
          <AppText variant="caption" color="textSecondary">
            {t('csvImport.preview.ignoredColumns', {
              names: ignoredNames.join(', '),
            })}
          </AppText>
        )}
      </ScreenScrollView>
      {plan.recordCount > 0 ? (
        <TaskFooter
          label={t(`csvImport.preview.confirm.${plan.recordType}`, {
            count: plan.recordCount,
          })}
          progressLabel={t('csvImport.progress.saving')}
          runTask={onProgress => flow.savePlan(plan, onProgress)}
        />
      ) : (
        <ChooseFileFooter flow={flow} isFirstFile={false} />
      )}
    </>
  );
}
