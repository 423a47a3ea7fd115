import { View } from 'react-native';
import { MemberSelect } from '../../household';

export function MemberField({ step }) {
  return (
    <View ref={step.fieldRef('beneficiaryId')}>
      <MemberSelect
        members={step.household.members}
        value={step.draft.beneficiaryId}
        error={step.errorOf('beneficiaryId')}
        onChange={(beneficiaryId) => step.edit({ beneficiaryId })}
      />
    </View>
  );
}
