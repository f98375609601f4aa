import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { GlyphButton } from './buttons';

interface ModalDialogProps {
  title: string;
  isWide?: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** A modal dialog that is open while mounted. */
export function ModalDialog({ title, isWide, onClose, children }: ModalDialogProps): ReactElement {
  const dialogRef = useRef<HTMLDialogElement>(null);
  useEffect(() => dialogRef.current?.showModal(), []);
  return (
    <dialog
      ref={dialogRef}
      className="dialog"
      data-wide={isWide}
      aria-label={title}
      onClose={onClose}
    >
      <div className="stack">
        <header className="row">
          <h2 className="grow">{title}</h2>
          <GlyphButton icon="close" label="Close" onClick={() => dialogRef.current?.close()} />
        </header>
        {children}
      </div>
    </dialog>
  );
}
