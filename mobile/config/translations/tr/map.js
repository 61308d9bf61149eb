export const map = {
  title: 'Harita',
  label: 'Fırsat haritası',
  categories: 'Kategori',
  locate: 'Konumumu göster',
  cafePin: '{{count}} fırsatı olan kafe',
  clusterPin: '{{count}} fırsatı olan kafe grubu',
  chosenPin: '{{label}}, seçili',
  deals: '{{count}} fırsat',
  cafesHere: 'Burada {{count}} kafe var',
  cannotDraw: 'Harita bu tarayıcıda çizilemedi.',
  notLoaded: 'Harita yüklenemedi. Yeniden deneniyor…',
  cityCredit: 'IP Geolocation by DB-IP',
};

export const list = {
  title: 'Fırsatlar',
  nearby: 'Yakında {{amount}} fırsat',
  nearestOf: 'En yakın {{shown}} / {{total}}',
  saved: '{{count}} kayıtlı fırsat',
  order: { exact: 'En yakından', rough: 'Süreler yaklaşık', centre: 'Harita merkezinden' },
  empty: 'Yakında fırsat yok — haritayı uzaklaştır',
  toNearest: 'En yakın fırsat · {{distance}}',
  zoomOut: 'Uzaklaştır',
  nothingSaved: 'Gösterilecek kayıtlı fırsat yok',
  willRetry: 'Bağlantı gelince fırsatlar kendiliğinden yüklenir.',
  raise: 'Listeyi büyüt',
  lower: 'Haritayı büyüt',
};

export const filters = {
  title: 'Filtreler',
  titleWithCount: 'Filtreler, {{count}} tanesi açık',
  walk: 'En fazla yürüme',
  walkFromCentre: 'Harita merkezinden en fazla yürüme',
  within: 'En fazla {{amount}} dk',
  hours: 'Çalışma saatleri',
  openNow: 'Şu an açık',
  unknownHours: 'Saatlerini girmemiş kafeler gösterilmez.',
  payment: 'Ödeme',
  show: '{{amount}} fırsatı göster',
  clear: 'Tüm filtreleri temizle',
  clearShort: 'Temizle',
};

export const search = {
  placeholder: 'Kafe, fırsat veya sokak',
  hint: 'Kafe, fırsat, sokak veya ilçe ara',
  close: 'Aramayı kapat',
  clear: 'Aramayı temizle',
  onMap: '“{{text}}” fırsatlarını haritada göster',
  places: 'Sokaklar ve ilçeler',
  cafes: 'Kafeler',
  deals: 'Fırsatlar',
  nothing: '“{{text}}” için sonuç bulunamadı',
  offline: 'Çevrimdışısın; yalnızca kayıtlı fırsatlarda aranıyor.',
};

export const location = {
  ask: 'Yürüme sürelerin için konumu aç.',
  turnOn: 'Aç',
  settings: 'Ayarlar',
  servicesOff: 'Konum servisleri kapalı. Süreleri bulunduğun yerden görmek için aç.',
  noFix: 'Konumun aranıyor. Süreler şimdilik harita merkezinden.',
  rough: 'Konumun kesin değil; yürüme süreleri yaklaşık.',
  browserSettings: 'Tarayıcının adres çubuğundaki site ayarlarından konuma izin ver.',
};
