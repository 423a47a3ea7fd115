// How timelines and the audit trail name who acted.

export const holderActor = (holder) => `holder:${holder.id}`;
export const operatorActor = (name) => `operator:${name}`;
