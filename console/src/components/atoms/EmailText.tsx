import type { ReactElement } from 'react';

/** An address that wraps before its `@` when it is too long for one line. */
export function EmailText({ email }: { email: string }): ReactElement {
  const separatorIndex = email.lastIndexOf('@');
  return (
    <>
      {email.slice(0, separatorIndex)}
      <wbr />
      {email.slice(separatorIndex)}
    </>
  );
}
