import {purgeExports} from 'export/exportDirectory';
import useServices from './useServices';

/** Returns the deletions, each of which also removes the copies outside the tables. */
const useDeletion = () => {
  const {repository, files} = useServices();

  const runDeletion = async deleteRecords => {
    // Purging first also frees storage for the transaction.
    await purgeExports(files);
    await deleteRecords();
    await repository.runPendingWrites();
  };

  return {
    deleteParticipant: id =>
      runDeletion(() => repository.deleteParticipant(id)),
    deleteSession: id => runDeletion(() => repository.deleteSession(id)),
    eraseAllData: () => runDeletion(repository.eraseAllData),
  };
};

export default useDeletion;
