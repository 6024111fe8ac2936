import { createContext, use } from 'react';

export const IsCoveredContext = createContext(false);

/** True while a page such as the lock stands in front of the screens. A modal would otherwise float above it. */
export const useIsCovered = () => use(IsCoveredContext);
