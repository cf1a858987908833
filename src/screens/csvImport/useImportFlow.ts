import { useState } from 'react';
import type { ColumnMapping } from '../../domain/csv/columnMapping';
import type { Conventions } from '../../domain/csv/conventions';
import type { ImportPlan } from '../../domain/csv/importPlan';
import type { FileProblem } from '../../domain/csv/importProblems';
import { useServices } from '../../hooks/useServices';
import { scaleProgress } from '../../operations/batches';
import type { ImportResult } from '../../operations/csv/importCsv';
import type { ImportPreview } from '../../operations/csv/previewCsvImport';
import type { CsvSource } from '../../operations/csv/readCsvFile';
import type { ProgressListener } from '../../operations/progress';
import {
  loadCsvSource,
  loadImportPreview,
  useImportCsvMutation,
} from '../../store/csvImportApi';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectSettings } from '../../store/settingsSlice';

/** The picked file, with everything that the user has said about it. */
export interface ImportDraft extends CsvSource {
  fileName: string;
  answers: Partial<Conventions>;
}

export type ImportStep =
  | {
      name: 'introduction';
      refusedFile?: { fileName: string; problem: FileProblem };
    }
  | { name: 'columns'; draft: ImportDraft }
  | { name: 'questions'; draft: ImportDraft; preview: ImportPreview }
  | {
      name: 'preview';
      draft: ImportDraft;
      preview: ImportPreview;
      plan: ImportPlan;
    }
  | { name: 'result'; result: ImportResult };

export interface ImportFlow {
  step: ImportStep;
  /** True while a task runs whose result replaces `step`. */
  isBusy: boolean;
  showStep(step: ImportStep): void;
  showPreviousStep(): void;
  updateMapping(draft: ImportDraft, mapping: ColumnMapping): void;
  chooseFile(onProgress: ProgressListener): Promise<void>;
  previewDraft(draft: ImportDraft, onProgress: ProgressListener): Promise<void>;
  savePlan(plan: ImportPlan, onProgress: ProgressListener): Promise<void>;
}

export type StepProps<Name extends ImportStep['name']> = Extract<
  ImportStep,
  { name: Name }
> & { flow: ImportFlow };

function getPreviousStep(step: ImportStep): ImportStep {
  if (step.name === 'preview' && Object.keys(step.draft.answers).length > 0) {
    return { ...step, name: 'questions' };
  }
  if ('preview' in step && step.draft.table.format === 'spreadsheet') {
    return { name: 'columns', draft: step.draft };
  }
  return { name: 'introduction' };
}

export function useImportFlow(): ImportFlow {
  const dispatch = useAppDispatch();
  const { language } = useAppSelector(selectSettings);
  const { fileSystem, haptics } = useServices();
  const [importCsv] = useImportCsvMutation();
  const [step, setStep] = useState<ImportStep>({ name: 'introduction' });
  const [isBusy, setIsBusy] = useState(false);

  async function showWhenLoaded(nextStep: Promise<ImportStep>): Promise<void> {
    setIsBusy(true);
    try {
      setStep(await nextStep);
    } finally {
      setIsBusy(false);
    }
  }

  async function loadPreviewStep(
    draft: ImportDraft,
    onProgress: ProgressListener,
  ): Promise<ImportStep> {
    const preview = await dispatch(
      loadImportPreview({ ...draft, language, onProgress }),
    ).unwrap();
    return preview.plan
      ? { name: 'preview', draft, preview, plan: preview.plan }
      : { name: 'questions', draft, preview };
  }

  async function loadFileStep(
    onProgress: ProgressListener,
  ): Promise<ImportStep> {
    const file = await fileSystem.pickFile();
    if (!file) {
      return step;
    }
    const source = await dispatch(
      loadCsvSource({
        file,
        language,
        onProgress: scaleProgress(onProgress, 0, 0.3),
      }),
    ).unwrap();
    if ('cause' in source) {
      haptics.trigger('warning');
      return {
        name: 'introduction',
        refusedFile: { fileName: file.name, problem: source },
      };
    }
    const draft = { ...source, fileName: file.name, answers: {} };
    return source.table.format === 'spreadsheet'
      ? { name: 'columns', draft }
      : loadPreviewStep(draft, scaleProgress(onProgress, 0.3, 1));
  }

  async function loadResultStep(
    plan: ImportPlan,
    onProgress: ProgressListener,
  ): Promise<ImportStep> {
    const result = await importCsv({ plan, language, onProgress }).unwrap();
    haptics.trigger('success');
    return { name: 'result', result };
  }

  return {
    step,
    isBusy,
    showStep: setStep,
    showPreviousStep: () => setStep(getPreviousStep),
    updateMapping(draft, mapping) {
      const mappings = draft.mappings.map(other =>
        other.columnIndex === mapping.columnIndex ? mapping : other,
      );
      setStep({ name: 'columns', draft: { ...draft, mappings } });
    },
    chooseFile: onProgress => showWhenLoaded(loadFileStep(onProgress)),
    previewDraft: (draft, onProgress) =>
      showWhenLoaded(loadPreviewStep(draft, onProgress)),
    savePlan: (plan, onProgress) =>
      showWhenLoaded(loadResultStep(plan, onProgress)),
  };
}
