import { configure } from 'arktype/config';

// The page's security policy forbids compiling code at run time. This must run before arktype loads.
configure({ jitless: true });
