import {StorageError} from 'store/errors';
import Notice from './Notice';

const getMessage = error =>
  error instanceof StorageError
    ? 'Could not save — check free storage, then try again.'
    : `Something went wrong. Please try again. (${error.message})`;

const SaveErrorNotice = ({error}) =>
  error && <Notice tone="danger" message={getMessage(error)} />;

export default SaveErrorNotice;
