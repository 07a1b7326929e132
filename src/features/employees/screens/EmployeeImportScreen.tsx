import { usePreventRemove } from '@react-navigation/native';

import type { ScreenProps } from '@/shared/navigation/routes';

import { ColumnStep } from '../import/ColumnStep';
import { FileStep } from '../import/FileStep';
import { listMissingFields } from '../import/mapping';
import { ResultStep } from '../import/ResultStep';
import { ReviewStep } from '../import/ReviewStep';
import { useMemberImport } from '../import/useMemberImport';

export default function EmployeeImportScreen({ navigation }: ScreenProps<'EmployeeImport'>) {
  const { state, status, chooseFile, matchColumn, acceptWithoutMobile, addMembers, openStep } =
    useMemberImport();

  function openPreviousStep() {
    const canReview = state.step === 'columns' && listMissingFields(state.report).length === 0;
    openStep(canReview ? { ...state, step: 'review' } : { step: 'file' });
  }

  usePreventRemove(state.step === 'columns' || state.step === 'review', ({ data: { action } }) => {
    if (action.type === 'GO_BACK' || action.type === 'POP') openPreviousStep();
    else navigation.dispatch(action);
  });

  switch (state.step) {
    case 'file':
      return <FileStep status={status} onChooseFile={chooseFile} />;
    case 'columns':
      return (
        <ColumnStep
          report={state.report}
          status={status}
          onMatch={(index, field) => matchColumn(state, index, field)}
          onContinue={() => openStep({ ...state, step: 'review' })}
          onBack={openPreviousStep}
        />
      );
    case 'review':
      return (
        <ReviewStep
          preview={state}
          status={status}
          onOpenColumns={() => openStep({ ...state, step: 'columns' })}
          onAcceptWithoutMobile={() => acceptWithoutMobile(state)}
          onSubmit={(sendInvites) => addMembers(state, sendInvites)}
          onBack={openPreviousStep}
        />
      );
    case 'result':
      return (
        <ResultStep
          report={state.report}
          hasSentInvites={state.hasSentInvites}
          onDone={() => navigation.goBack()}
        />
      );
  }
}
