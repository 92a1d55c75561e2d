import type { ProposalSummary } from '../../api/generated/endpoints';
import type { Operation } from '../../outbox/operations';

/** The proposal as it will be once the latest unsent answer arrives. */
export function applyUnsentAnswers<Proposal extends ProposalSummary>(
  proposal: Proposal,
  answers: readonly Operation<'answerProposal'>[],
): Proposal {
  const answer = answers.filter(({ entityId, error }) => entityId === proposal.id && !error).at(-1);
  if (!answer) return proposal;
  const { isGoing } = answer.args.proposalAnswerInput;
  const goingCount = proposal.goingCount + Number(isGoing) - Number(proposal.isGoing === true);
  return { ...proposal, isGoing, goingCount };
}
