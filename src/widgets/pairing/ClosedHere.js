import EmptyState from 'common/display/EmptyState';
import OwnerSignInButton from './OwnerSignInButton';

/** What a device that joined with a code shows in place of something that is the owner's. */
export default function ClosedHere({title, message}) {
  return (
    <EmptyState icon="lock" title={title} message={message}>
      <OwnerSignInButton variant="accent" />
    </EmptyState>
  );
}
