import {createSqlJsConnection} from '../../dev/standIns/sqlJsConnection';

/** Opens the connection through which a test's repository reaches a sql.js database. */
export const openTestConnection = async database =>
  createSqlJsConnection(database);
