export {useToday} from 'common/useToday';
