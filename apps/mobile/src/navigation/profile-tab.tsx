import { ProfileScreen } from '../features/account/profile/profile-screen';
import { SavedAddresses } from '../features/customer/addresses/saved-addresses';

export function ProfileTab() {
  return <ProfileScreen addresses={<SavedAddresses />} />;
}
