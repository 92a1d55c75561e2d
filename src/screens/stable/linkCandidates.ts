import type { ProfessionalDetail } from '../../api/generated/endpoints';

export type LinkCandidate = Omit<ProfessionalDetail, 'id' | 'horseId'>;

function getIdentity({ businessId, name, phone }: LinkCandidate): string {
  return businessId ?? `${phone} ${name}`;
}

export function isLinked(
  professionals: readonly ProfessionalDetail[],
  horseId: string,
  candidate: LinkCandidate,
): boolean {
  return professionals.some(
    (link) => link.horseId === horseId && getIdentity(link) === getIdentity(candidate),
  );
}

/** The professionals of the other horses that this one lacks, each once. */
export function listKnownCandidates(
  professionals: readonly ProfessionalDetail[],
  horseId: string,
): ProfessionalDetail[] {
  const linksByIdentity = new Map(professionals.map((link) => [getIdentity(link), link]));
  return [...linksByIdentity.values()].filter((link) => !isLinked(professionals, horseId, link));
}
