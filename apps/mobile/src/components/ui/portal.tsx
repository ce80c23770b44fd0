// Not Paper's Portal, whose host would load Paper's themes and colour libraries at launch.
import { createContext, Fragment, use, useEffect, useId, useState, type ReactNode } from 'react';

type PortalContents = { id: string; children: ReactNode }[];

const PortalContext = createContext((_update: (contents: PortalContents) => PortalContents) => {});

/** Renders the children of each `Portal` above its own. */
export function PortalHost({ children }: { children: ReactNode }): ReactNode {
  const [contents, setContents] = useState<PortalContents>([]);
  return (
    <PortalContext value={setContents}>
      {children}
      {contents.map((content) => (
        <Fragment key={content.id}>{content.children}</Fragment>
      ))}
    </PortalContext>
  );
}

export function Portal({ children }: { children: ReactNode }): null {
  const id = useId();
  const setContents = use(PortalContext);
  useEffect(() => {
    setContents((contents) => [...contents, { id, children }]);
    return () => setContents((contents) => contents.filter((content) => content.id !== id));
  }, [id, children, setContents]);
  return null;
}
