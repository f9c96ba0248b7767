import {DEFAULT_PROTOCOL} from 'assessment/protocol';
import {createStudyBuilder} from './studyBuilder';

/** Fills the empty database behind options.connection with every kind of record. */
export const createSampleStudy = async options => {
  const builder = await createStudyBuilder({...options, visitCount: 4});
  const {repository, enrolParticipant, addEvaluation, startNextVisit} = builder;

  const firstId = await enrolParticipant({code: 'P-001', studyLabel: 'Site A'});
  const secondId = await enrolParticipant({
    code: 'P-002',
    studyLabel: 'Site A',
    note: 'Wears reading glasses — prefers morning visits.',
  });
  const withdrawnId = await enrolParticipant({
    code: 'P-003',
    studyLabel: 'Site A',
  });
  const deletedId = await enrolParticipant({code: 'P-004'}, 1);
  await enrolParticipant({code: 'P-005', studyLabel: 'Site B'});
  await enrolParticipant({code: 'P-006', studyLabel: 'Site B'}, 3);
  await enrolParticipant({code: 'P-007'}, 0);
  await repository.deleteParticipant(deletedId);

  const addVisit = async (visitLabel, participantIds) => {
    for (const participantId of participantIds) {
      await repository.saveVisitLabel(
        await addEvaluation(participantId),
        visitLabel,
      );
    }
    startNextVisit();
  };

  await addVisit('Baseline', [firstId, secondId, withdrawnId]);

  await addEvaluation(firstId, {interruptedJunctionIndex: 4});
  await repository.acknowledgeInterruption();
  await repository.deleteSession(await addEvaluation(withdrawnId));
  await repository.saveWithdrawal(withdrawnId, true);
  await addVisit('Month 3', [firstId, secondId]);

  await repository.saveInvalidReason(
    await addEvaluation(secondId),
    'distraction',
  );
  await addVisit('Month 6', [firstId, secondId]);

  await repository.saveSettings({
    ...DEFAULT_PROTOCOL,
    responseTimeoutMs: 12000,
  });
  await addVisit('Month 9', [firstId]);
};
