const rows = table =>
  table
    .trim()
    .split(/;\s*/)
    .map(row => row.split(/,\s*/));

/**
 * Words and phrases that mean the same in a restaurant. Both the settings and
 * the query are rewritten to the first of each row.
 */
export const SAME_MEANING = rows(`
  takeaway, take away, takeout, take out, to go, togo, carry out, carryout,
    pickup, pick up, parcel;
  tax, vat, gst, hst, pst, sst, iva, tva, mwst, sales tax, taxable, taxation;
  soldout, sold out, sell out, out of stock, 86, 86d, 86ed, 86ing, eighty six,
    unavailable;
  waiter, waitress, server, waitstaff, wait staff, bartender;
  staff, employee, worker, clerk, crew, team member, user, personnel;
  manager, supervisor, admin, boss, mgr;
  guest, customer, diner, client, patron, people, person, pax;
  ticket, docket, chit, kot, dupe;
  kitchen, chef, cook, back of house, boh;
  item, product, dish, article, sku;
  modifier, mod, add on, addon, topping, variant, variation, condiment;
  stock, inventory;
  pin, passcode, pass code, pincode, pin code;
  logout, log out, log off, logoff, sign out, sign off, signout, log me out,
    sign me out, kick me out, log us out;
  login, log in, log on, logon, sign in, signin;
  timeout, time out;
  setup, set up, install;
  prebill, pre bill, pre check, precheck;
  automatic, automatically, auto, by itself;
  device, tablet, ipad, phone, iphone, handheld;
  card, credit card, debit card, cc, visa, mastercard, amex, contactless;
  percent, percentage, pct, per cent;
  quantity, qty;
  maximum, max;
  minimum, min;
  cent, penny, pence, sen, paise, centavo;
  large, larger, big, bigger, huge, enlarge;
  small, smaller, tiny, shrink;
  require, mandatory, compulsory, force, must, obligatory;
  permission, approval, authorise, authorize, authorisation, privilege;
  warn, alert;
  notify, notification;
  popup, pop up, dialog, modal;
  cart, basket;
  colour, color;
  favourite, favorite;
  grey, gray;
  itemise, itemize;
  organise, organize;
  randomise, randomize;
  centre, center;
  appetiser, appetizer;
  leftover, left over;
  payment, pay, paid;
  send, sent;
  show, shown, display, visible;
  hide, hidden;
  remove, get rid, do away;
  forget, forgot, forgotten;
  wrong, incorrect;
  keep, kept;
  give, given, gave;
  receipt, rcpt;
  wifi, wi fi, wlan;
  email, e mail;
  raise, increase;
  add, create;
  two, 2; three, 3; four, 4; five, 5; six, 6; eight, 8; ten, 10
`);

/**
 * Words that only sometimes mean the same. A query for the first of a row also
 * finds the others, which count for less.
 */
export const NEAR_MEANING = rows(`
  check, bill, receipt; cheque, bill, receipt; tab, bill, order, table;
  bill, check, receipt, order; invoice, receipt, bill; slip, ticket, receipt;
  ticket, receipt, bill; receipt, bill; order, bill; printout, receipt, ticket;
  transaction, bill, payment, sale; sale, bill, payment;
  checkout, payment; tender, payment; settle, payment, close;
  gratuity, tip, service; grat, gratuity; tip, gratuity;
  fee, charge; surcharge, charge; cover, guest; group, party;
  cancel, void; delete, void, remove; remove, hide, void; void, cancel;
  drop, remove, hide; skip, hide;
  return, refund; promo, discount; coupon, discount; reduction, discount;
  cashier, staff, waiter; waiter, staff, cashier; staff, waiter, cashier;
  password, pin; code, pin; login, pin; logout, lock; lockout, lock;
  option, modifier; extra, modifier; modifier, option; choice, option;
  food, item; drink, item; meal, item; button, tile; icon, tile;
  till, register, device, drawer; terminal, device; register, device;
  section, area, category; room, area; department, category;
  font, text; writing, text; letter, text; symbol, sign; cost, price;
  hide, show; see, show; view, show; print, receipt, ticket;
  prompt, ask; ask, prompt, require; require, ask; warn, confirm;
  limit, maximum; maximum, limit; cap, maximum; lowest, minimum;
  restrict, permission; prevent, permission; who, permission;
  default, first; start, first; rename, name; label, name; call, name;
  transfer, move; merge, combine; combine, merge; join, merge;
  divide, split; separate, split; share, split; even, equal;
  comment, note; instruction, note; why, reason; reason, why;
  question, ask, prompt; page, screen; message, note; shout, call;
  same, identical; duplicate, identical, copy; notify, tell; old, past
`);

/** Words of a question that say nothing of which setting is meant. */
export const STOP_WORDS = `
  a about also an and any anymore are arent as at be because been being but by
  can cannot cant could did do does doesnt doing dont for from get gets getting
  go goes got had has have having he her here his how i if im in instead into
  is isnt it its ive just let lets like make makes me my need needs of off on
  onto or our out please possible put puts really set setting settings she
  should so some that the their them then there these they this those to turn
  us use used using very want wants was we were what whats when where whether
  which while will with wont would you your configure disable enable activate
  deactivate toggle anything everything something thing things now still
  shouldnt wouldnt hasnt havent didnt wasnt ever
`
  .trim()
  .split(/\s+/);

/** Words that mostly frame a question, but now and then are its subject. */
export const WEAK_WORDS = `
  add adjust all allow always change choose edit every keep much new no not one
  only option see stop take too update way switch more away
`
  .trim()
  .split(/\s+/);

/** Verbs that ask for a thing to be there or not. The thing matters more than they do. */
export const SWITCH_WORDS = [
  'remove',
  'delete',
  'drop',
  'hide',
  'show',
  'skip',
];

/** Words that name a place or a manner, and say nothing without the word beside them. */
export const VAGUE_WORDS = `
  mode screen app system feature function program button page menu type style
  list data info number point plan time code account
`
  .trim()
  .split(/\s+/);

/**
 * What owners expect of a till, and this one has no setting or form for. A
 * question about one is not answered by its other words, as “dark mode” by “mode”.
 */
export const NOT_OFFERED = rows(`
  dark, night mode, light mode, theme, skin, wallpaper, background, brightness;
  language, translate, translation;
  loyalty point, loyalty card, loyalty program, loyalty scheme, reward,
    membership, stamp card, crm, database, marketing, newsletter, sms;
  reservation, reserve, booking, waitlist, waiting list;
  online order, online shop, webshop, self order, uber, doordash, grubhub,
    integration, integrate, quickbooks, accounting software;
  logo, photo, picture, image;
  email receipt, digital receipt, e receipt, whatsapp;
  payroll, wage, salary, rota, roster, clock in, clock out, time clock,
    punch in, attendance;
  scanner, weighing, camera, music, battery, biometric, face id;
  supplier, purchase order, training, demo mode
`).flat();
