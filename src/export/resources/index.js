import auditLog from './auditLog';
import participants from './participants';
import responses from './responses';
import summary from './summary';

/**
 * The definitions of the exported files. They yield the CSV headers and rows and
 * datapackage.json. A test compares docs/data-dictionary.md with them.
 *
 * A column reads the record field that is its name in camelCase, or `field` if
 * given. `constraints` are those of Frictionless Table Schema. foreignKeys maps a
 * column to the resource whose column of the same name it references.
 */
export const RESOURCES = [responses, summary, participants, auditLog];

export const SESSION_RESOURCES = [responses, summary];
