import { Button, FieldError } from '../ui';

/** A sheet's footer: the API `error` of the last attempt, above the button. */
export default function SubmitFooter({ error, ...buttonProps }) {
  return (
    <>
      <FieldError message={error?.message} />
      <Button {...buttonProps} />
    </>
  );
}
