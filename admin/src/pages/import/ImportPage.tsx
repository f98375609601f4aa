import {
  FILE_TOO_LARGE_MESSAGE,
  formatImportCounts,
  MAX_IMPORT_BYTES,
  type ImportResult,
} from '@droplight/core/contract/admin/spreadsheets';
import { formatCount } from '@droplight/core/rules/text';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { addQuery, requestApi } from '../../api/requestApi';
import { Banner, FailureBanner } from '../../components/Banner';
import { ActionButton } from '../../components/buttons';
import { PageTitle } from '../../components/PageTitle';
import { ColumnGuide } from './ColumnGuide';
import { ExportPanel } from './ExportPanel';
import { ImportReview } from './ImportReview';
import { SourcePicker } from './SourcePicker';

function sendImport(file: File, isDryRun: boolean): Promise<ImportResult> {
  return requestApi(
    'POST',
    addQuery('/import', { fileName: file.name, dryRun: String(isDryRun) }),
    file,
  );
}

async function checkFile(source: File): Promise<{ file: File; result: ImportResult }> {
  if (source.size > MAX_IMPORT_BYTES) throw new Error(FILE_TOO_LARGE_MESSAGE);
  // The import must send the bytes that were checked, even if the file changes on disk.
  const file = new File([await source.arrayBuffer()], source.name);
  return { file, result: await sendImport(file, true) };
}

function CheckedImport({
  file,
  result,
  onRestart,
}: {
  file: File;
  result: ImportResult;
  onRestart: () => void;
}): ReactElement {
  const apply = useMutation({ mutationFn: () => sendImport(file, false) });
  const writeCount = result.counts.new + result.counts.changed;
  const importLabel =
    writeCount === 0 ? 'Nothing to import' : `Import ${formatCount(writeCount, 'row')}`;
  return (
    <>
      <ImportReview result={apply.data ?? result} />
      <footer className="action-bar stack compact">
        <FailureBanner error={apply.error} />
        <div className="row wrap">
          <div className="grow">
            {apply.data ? (
              <Banner tone="success">Imported: {formatImportCounts(apply.data.counts)}.</Banner>
            ) : (
              <p>
                <strong>{file.name}</strong> is checked. Nothing is saved yet.
              </p>
            )}
          </div>
          <ActionButton disabled={apply.isPending} onClick={onRestart}>
            {apply.data ? 'Import another' : 'Go back'}
          </ActionButton>
          {/* Stays mounted, so that the second click of a double click misses "Import another". */}
          <ActionButton
            variant="primary"
            disabled={writeCount === 0 || apply.isSuccess}
            isBusy={apply.isPending}
            onClick={() => apply.mutate()}
          >
            {apply.isSuccess ? 'Imported' : importLabel}
          </ActionButton>
        </div>
      </footer>
    </>
  );
}

export function ImportPage(): ReactElement {
  const [pastedText, setPastedText] = useState('');
  const dryRun = useMutation({ mutationFn: checkFile });
  return (
    <>
      <PageTitle
        title="Import and export"
        description="Bring in questions and cards from a spreadsheet. You see every change before it is saved."
      />
      {dryRun.data ? (
        <CheckedImport {...dryRun.data} onRestart={dryRun.reset} />
      ) : (
        <>
          <FailureBanner error={dryRun.error} />
          <div className="columns">
            <SourcePicker
              pastedText={pastedText}
              isBusy={dryRun.isPending}
              onPaste={setPastedText}
              onChoose={dryRun.mutate}
            />
            <div className="stack">
              <ColumnGuide />
              <ExportPanel />
            </div>
          </div>
        </>
      )}
    </>
  );
}
