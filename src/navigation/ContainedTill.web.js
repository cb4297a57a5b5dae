import Container from './Container';
import Till from './Till';

export default function ContainedTill() {
  return (
    <Container>
      <Till />
    </Container>
  );
}
