const firstName = ({ fullName }) => fullName.split(' ')[0];

/** A first name stands for a member unless two share it. */
export function shortName(member, members) {
  const isShared = members.some((other) => other.id !== member.id && firstName(other) === firstName(member));
  return isShared ? member.fullName : firstName(member);
}
