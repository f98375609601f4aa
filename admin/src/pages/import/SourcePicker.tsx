import { IconTile } from '@droplight/app/src/components/atoms';
import { MAX_IMPORT_MEGABYTES, MAX_IMPORT_ROWS } from '@droplight/core/contract/admin/spreadsheets';
import { useState, type DragEvent, type ReactElement } from 'react';
import { ActionButton, FileButton } from '../../components/buttons';
import { Panel } from '../../components/Panel';
import { formatInteger } from '../../formatting';

interface SourcePickerProps {
  pastedText: string;
  isBusy: boolean;
  onPaste: (text: string) => void;
  onChoose: (file: File) => void;
}

export function SourcePicker({
  pastedText,
  isBusy,
  onPaste,
  onChoose,
}: SourcePickerProps): ReactElement {
  const [isDragOver, setIsDragOver] = useState(false);

  function handleDragOver(event: DragEvent): void {
    event.preventDefault();
    setIsDragOver(true);
  }

  function handleDrop(event: DragEvent): void {
    event.preventDefault();
    setIsDragOver(false);
    const [file] = event.dataTransfer.files;
    if (file) onChoose(file);
  }

  return (
    <div className="stack">
      <div
        className="drop-zone stack compact"
        data-active={isDragOver}
        onDragOver={handleDragOver}
        onDragLeave={() => setIsDragOver(false)}
        onDrop={handleDrop}
      >
        <IconTile icon="document" tone="primary" size={56} isRound />
        <h2>Drop a CSV or Excel file here</h2>
        <p>
          Up to {formatInteger(MAX_IMPORT_ROWS)} rows and {MAX_IMPORT_MEGABYTES} MB
        </p>
        {isBusy ? (
          <ActionButton variant="strong" isBusy>
            Checking the rows
          </ActionButton>
        ) : (
          <FileButton
            label="Choose a file"
            variant="strong"
            accept=".csv,.tsv,.txt,.xlsx"
            onChoose={onChoose}
          />
        )}
      </div>
      <Panel
        title="Or paste cells"
        description="Copy them from your spreadsheet, header row included."
      >
        <textarea
          className="paste-box"
          aria-label="Pasted cells"
          wrap="off"
          spellCheck={false}
          value={pastedText}
          onChange={({ target }) => onPaste(target.value)}
        />
        <div className="row end">
          <ActionButton
            variant="primary"
            disabled={isBusy || pastedText.trim() === ''}
            onClick={() => onChoose(new File([pastedText], 'Pasted text'))}
          >
            Check the cells
          </ActionButton>
        </div>
      </Panel>
    </div>
  );
}
