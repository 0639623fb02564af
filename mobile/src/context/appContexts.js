import { createContext, useContext } from 'react';

export const ServicesContext = createContext(null);
export const StoresContext = createContext(null);
export const AccountContext = createContext(null);
export const PromptsContext = createContext(null);

/** What the entry point handed in. */
export const useServices = () => useContext(ServicesContext);

/** `{ preferences, clock, session }` */
export const useStores = () => useContext(StoresContext);

export const useMe = () => useContext(AccountContext).user;

export const useWorkspace = () => useContext(AccountContext).workspace;

/**
 * notify(text, tone?)                                  a bar at the top for 3 s
 * confirm({ title, message, action, cancel?, tone? })  resolves true or false
 * offerUpgrade({ limit } or { feature })               the upgrade sheet
 */
export const usePrompts = () => useContext(PromptsContext);

/** In an overlay, `stepAside(close)` of its ScreenFrame. */
export const StepAsideContext = createContext(null);

/** In the journal's list, what `useJournalSearch` gives. */
export const JournalSearchContext = createContext(null);
