import type { Drawing } from '@droplight/core/authoring/areaContent';
import { DRAWING_PALETTE } from '@droplight/core/rules/drawingPalette';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useDrawingsQuery } from '../../../api/queries';
import { requestApi } from '../../../api/requestApi';
import { FailureBanner } from '../../../components/Banner';
import { ActionButton, FileButton } from '../../../components/buttons';
import { SelectControl } from '../../../forms/choiceControls';
import { useField } from '../../../forms/useField';

async function uploadDrawing(file: File): Promise<Drawing> {
  const words = file.name
    .toLowerCase()
    .replace(/\.svg$/, '')
    .match(/[a-z0-9]+/g) ?? ['drawing'];
  return requestApi('POST', '/drawings', { id: words.join('-'), svg: await file.text() });
}

export function DrawingFields({ name }: { name: string }): ReactElement {
  const [, setDrawingId] = useField<string>(`${name}.drawingId`);
  const drawings = useDrawingsQuery().data?.drawings ?? [];
  const upload = useMutation({ mutationFn: uploadDrawing });
  const choices = [
    { value: '', label: 'Choose one' },
    ...drawings.map(({ id }) => ({ value: id, label: id })),
  ];
  return (
    <>
      <SelectControl name={`${name}.drawingId`} label="Drawing" choices={choices} />
      <div className="inset row">
        <p className="caption grow">
          Plain SVG shapes and text, with no styles, scripts or links. Colors:{' '}
          {Object.values(DRAWING_PALETTE).join(', ')}.
        </p>
        {upload.isPending ? (
          <ActionButton isBusy>Uploading</ActionButton>
        ) : (
          <FileButton
            label="Upload an SVG"
            accept=".svg"
            onChoose={(file) => upload.mutate(file, { onSuccess: ({ id }) => setDrawingId(id) })}
          />
        )}
      </div>
      <FailureBanner error={upload.error} />
    </>
  );
}
