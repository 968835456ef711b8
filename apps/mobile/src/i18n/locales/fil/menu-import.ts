import type { menuImport as english } from '../en/menu-import';
import type { Translation } from './translation';

export const menuImport: Translation<typeof english> = {
  cause: {
    'no-name': 'Walang pangalan ng item ang row na ito.',
    'name-too-long': 'Lampas 100 character ang pangalan.',
    'label-too-long': 'Lampas 60 character ang “{{value}}”.',
    'bad-price':
      'Hindi presyo ang “{{value}}”. Maglagay ng isang halaga, mula 0 hanggang 1,000,000.',
    'ambiguous-price': 'Dalawa ang puwedeng basa sa “{{value}}”. Isulat ito gaya ng 1250 o 1.25.',
    'bad-availability': 'Hindi Yes o No ang “{{value}}”.',
    'bad-options': 'Isulat ang “{{value}}” nang ganito: Size (pick 1): Small | Large +20',
    'impossible-options':
      'Sobra ang pinapapili ng mga option nito, sobra ang dami nila, o mas mababa sa zero ang presyo.',
    'extra-cells':
      'Mas marami ang cell ng row na ito kaysa sa header. Lagyan ng quotation mark ang cell na may kuwit.',
    'broken-quotes': 'May quotation mark na hindi naisara, kaya baka kulang ang mga row mula rito.',
    conflict:
      'Nasa row {{value}} ang parehong item na iba ang detalye. Magtira ng isa, o bigyan ng size ang bawat isa.',
    'size-missing': 'Walang size ang row na ito, pero mayroon ang ibang row ng item.',
    'several-matches':
      'May ilang item sa menu mo na ganito ang pangalan. Ilagay ang kategorya nito.',
    'menu-full': 'Hanggang 200 kategorya at 5,000 item lang ang kasya sa menu.',
    repeated: 'Kapareho ng row {{value}}.',
    archived: 'Naka-archive sa isa mo pang system.',
    'not-a-dish': 'Hindi item ang row na ito.',
    'price-needed': 'Wala itong presyo, kaya naka-off muna hanggang malagyan mo.',
    'price-kept': 'Wala itong presyo sa file, kaya mananatili ang dati nitong presyo.',
    'price-rounded': 'Ni-round off sa dalawang decimal ang presyong {{value}}.',
    'size-unpriced': 'Walang presyo ang size na “{{value}}”, kaya hindi ito binasa.',
    'size-off': 'Hindi ibinebenta ang size na “{{value}}”, kaya hindi ito binasa.',
    'description-cut': 'Pinutol sa 500 character ang description.',
    unnamed: 'Wala itong pangalan, kaya papasok itong naka-off. Pangalanan o burahin ito.',
    heading: 'Binasa bilang kategorya ng mga row sa ilalim nito.',
    'categories-filled': 'Kapag blangko ang kategorya, ginamit ang nasa itaas nito.',
    'column-unused':
      'Hindi binasa ang column na “{{value}}”. Para magamit ito, buksan ang “Mga column”.',
    'modifiers-unread':
      'Wala sa file ang mga choice ng mga modifier mo. Idagdag ang mga ito sa bawat item mamaya.',
    'sheet-unread':
      'Hindi binasa ang sheet na “{{value}}”. Para piliin ito, buksan ang “Mga column”.',
    'encoding-assumed':
      'I-check ang mga letrang gaya ng ñ at é. Kung mukhang mali, i-save bilang “CSV UTF-8”.',
  },
  role: {
    name: 'Pangalan ng item',
    price: 'Presyo',
    category: 'Kategorya',
    description: 'Description',
    size: 'Size',
    sizePrice: 'Presyo ng size na nasa heading',
    sizeGroup: 'Tawag sa mga size',
    available: 'Available',
    options: 'Mga option',
    id: 'ID ng item',
    handle: 'Iisang code ng mga size ng item',
    none: 'Huwag i-import',
  },
  title: 'Import o export',
  importAction: 'Mag-import ng file',
  introTitle: 'Ipasok ang menu mo mula sa file',
  intro:
    'Pumili ng CSV o Excel file: sarili mong listahan, o export mula sa Loyverse, Square o TastyIgniter. Makikita mo muna ang mababago bago ito ituloy.',
  exampleTitle: 'Sapat na ang pangalan at presyo',
  exampleHint:
    'Bigyan ng sariling row ang bawat size. Kapag nag-import ulit, maa-update ang mga item at walang mabubura.',
  // The importer reads English headers and option syntax, so `example` and `group` stay in English.
  example: {
    heading: 'Category|Name|Size|Price',
    plain: 'Mains|Adobo||180',
    small: 'Drinks|Iced tea|Small|45',
    large: 'Drinks|Iced tea|Large|65',
  },
  export: 'I-export ang menu',
  exportHint:
    'Para sa template, i-export ang menu mo. I-edit ito sa Excel o Sheets, saka i-import.',
  chooseFile: 'Pumili ng file',
  chooseAnother: 'Pumili ng ibang file',
  tooLarge: 'Lampas 5 MB ang file. Alisin ang mga litrato o ibang sheet nito, o i-save bilang CSV.',
  unreadableTitle: 'Hindi na-import ang file',
  previewTitle: 'I-check at i-import',
  yourFile: 'Ang file mo',
  source: {
    sheet: 'Spreadsheet',
    export: 'Na-export na menu',
    loyverse: 'Export ng Loyverse',
    square: 'Export ng Square',
    tastyigniter: 'Export ng TastyIgniter',
    grab: 'File ng GrabMerchant',
  },
  columns: 'Mga column',
  columnsHint: 'Sabihin kung ano ang laman ng bawat column ng file mo.',
  columnsMissing: 'Piliin ang mga column ng pangalan ng item at ng presyo.',
  columnNumbered: 'Column {{number}}',
  sample: 'Halimbawa: {{sample}}',
  sheet: 'Sheet',
  showPreview: 'I-preview',
  lists: 'Ang mangyayari',
  list: { added: 'Bago', changed: 'Binago', skipped: 'Nilaktawan', notes: 'I-check' },
  none: {
    added: 'Walang bagong item.',
    changed: 'Walang mababagong item sa menu mo.',
    skipped: 'Walang nilaktawang row.',
    notes: 'Walang kailangang i-check.',
  },
  unchanged_one: '{{count}} item ang updated na.',
  unchanged_other: '{{count}} item ang updated na.',
  faults_one:
    '{{count}} row ang kailangang itama. Ayusin ang file, o mag-import nang wala ang apektadong item.',
  faults_other:
    '{{count}} row ang kailangang itama. Ayusin ang file, o mag-import nang wala ang apektadong item.',
  row: 'Row {{row}}',
  rowNamed: 'Row {{row}}: {{name}}',
  dishPlace: '{{category}} · Row {{row}}',
  priceNeeded: 'Walang presyo',
  priceNeededHint: 'Pumasok ito nang walang presyo. Maglagay ng presyo, saka i-on ang Available.',
  change: '{{label}}: {{before}} → {{after}}',
  nothing: 'wala',
  yes: 'Oo',
  no: 'Hindi',
  group: '{{name}} (pick {{picks}}): {{choices}}',
  confirm_one: 'I-import ang {{count}} item',
  confirm_other: 'I-import ang {{count}} item',
  nothingToImport: 'Walang ii-import',
  done: 'Na-import ang menu: {{added}} bago, {{changed}} binago',
};
