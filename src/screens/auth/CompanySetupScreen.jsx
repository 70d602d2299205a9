import {useApplicationState} from '../../providers/ApplicationProvider';
import {CreateCompanyScreen} from './CreateCompanyScreen';
import {InvitationsScreen} from './InvitationsScreen';

/** The first screen of a verified email address that belongs to no company yet. */
export function CompanySetupScreen({navigation}) {
  const {invitations} = useApplicationState();
  return invitations.length > 0 ? (
    <InvitationsScreen navigation={navigation} />
  ) : (
    <CreateCompanyScreen />
  );
}
