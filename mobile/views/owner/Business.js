import { withAccount } from '../../components/owner/withAccount';
import { ApplicationForm } from './ApplicationForm';
import { ApplicationStatus } from './ApplicationStatus';
import { Panel } from './Panel';
import { Paywall } from './Paywall';

/** Shows the step that this account has reached: applying, waiting, paying or running its café. */
function BusinessStep({ me }) {
  const { application, cafe, subscription } = me;
  if (cafe) return subscription ? <Panel cafe={cafe} subscription={subscription} /> : <Paywall cafe={cafe} />;
  if (application?.status === 'pending') return <ApplicationStatus application={application} />;
  return <ApplicationForm rejected={application} />;
}

export const Business = withAccount(BusinessStep, { titleKey: 'panel.title' });
