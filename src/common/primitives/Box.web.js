import {domStyle} from './domStyle.web';

/** A plain element, which renders faster than react-native-web's View. See `web/page.css`. */
export default function Box({style, testID, accessible, ...props}) {
  return <div {...props} {...domStyle('box', style)} data-testid={testID} />;
}
