import type { IconName } from '@droplight/app/src/components/atoms';
import type { ComponentProps, ReactElement } from 'react';
import { Glyph } from './Glyph';

interface ActionButtonProps extends ComponentProps<'button'> {
  variant?: 'primary' | 'strong' | 'neutral' | 'danger' | 'outline' | 'link';
  icon?: IconName;
  isBusy?: boolean;
}

export function ActionButton({
  variant = 'outline',
  icon,
  isBusy,
  disabled,
  children,
  ...buttonProps
}: ActionButtonProps): ReactElement {
  return (
    <button
      type="button"
      className="button"
      data-variant={variant}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      {...buttonProps}
    >
      {isBusy ? <span className="spinner" /> : icon && <Glyph name={icon} />}
      {children}
    </button>
  );
}

interface GlyphButtonProps extends ComponentProps<'button'> {
  icon: IconName;
  label: string;
}

export function GlyphButton({ icon, label, ...buttonProps }: GlyphButtonProps): ReactElement {
  return (
    <button
      type="button"
      className="glyph-button"
      aria-label={label}
      title={label}
      {...buttonProps}
    >
      <Glyph name={icon} />
    </button>
  );
}

interface FileButtonProps {
  label: string;
  accept: string;
  variant?: ActionButtonProps['variant'];
  onChoose: (file: File) => void;
}

export function FileButton({
  label,
  accept,
  variant = 'outline',
  onChoose,
}: FileButtonProps): ReactElement {
  return (
    <label className="button" data-variant={variant}>
      <Glyph name="share" />
      {label}
      <input
        type="file"
        className="visually-hidden"
        accept={accept}
        onChange={({ target }) => {
          const file = target.files?.[0];
          if (file) onChoose(file);
          // Clearing the input lets the editor choose the same file again after correcting it.
          target.value = '';
        }}
      />
    </label>
  );
}
