export const common = {
  appName: 'Kafe Fırsatları',
  back: 'Geri',
  close: 'Kapat',
  retry: 'Tekrar dene',
  notNow: 'Vazgeç',
  loading: 'Yükleniyor',
  crashed: 'Bu ekranda bir sorun çıktı',
  backToMap: 'Haritaya dön',
  findDeals: 'Fırsatları keşfet',
  notFoundDetail: 'Bağlantı eski ya da eksik olabilir.',
  directions: 'Yol tarifi',
  directionsFailed: 'Harita uygulaması açılamadı',
  demo: 'Demo veri',
  offline: 'çevrimdışı',
};

export const refusals = {
  offline: 'Çevrimdışısın — tekrar dene',
  invalid: 'Gönderdiğin bilgilerin bir kısmı geçersiz',
  signed_out: 'Devam etmek için giriş yap',
  forbidden: 'Bu işlem için yetkin yok',
  not_found: 'Bulunamadı',
  too_large: 'Gönderilemeyecek kadar büyük',
  rate_limited: 'Çok fazla deneme — biraz bekle',
  server_error: 'Bizim tarafımızda bir sorun çıktı',
  unavailable: 'Hizmete ulaşılamıyor — birazdan tekrar dene',
};

export const categories = {
  all: 'Tümü',
  coffee: 'Kahve',
  turkish_coffee: 'Türk kahvesi',
  dessert: 'Tatlı',
  breakfast: 'Kahvaltı',
};

export const payments = {
  bank_card: 'Banka kartı',
  credit_card: 'Kredi kartı',
  meal_card: 'Yemek kartı',
  cash: 'Nakit',
  other: 'Diğer',
};

export const weekdays = {
  mon: 'Pazartesi',
  tue: 'Salı',
  wed: 'Çarşamba',
  thu: 'Perşembe',
  fri: 'Cuma',
  sat: 'Cumartesi',
  sun: 'Pazar',
};

export const units = {
  min: '{{amount}} dk',
  km: '{{amount}} km',
  m: '{{amount}} m',
  thousands: '{{amount}} B',
  percentOff: '−%{{percent}}',
  justNow: 'az önce',
  minutesAgo: '{{count}} dk önce',
  hoursAgo: '{{count}} sa önce',
  daysAgo: '{{count}} gün önce',
};

export const walk = {
  exact: 'yürüme',
  rough: 'yaklaşık yürüme',
  centre: 'harita merkezinden',
  exactSentence: '{{label}} yürüme',
  roughSentence: 'yaklaşık {{label}} yürüme',
  centreSentence: 'harita merkezinden {{label}}',
};

export const hours = {
  open: 'Açık',
  closed: 'Kapalı',
  until: '· kapanış {{when}}',
  allDay: '· 24 saat',
  opens: '· açılış {{when}}',
  closesSoon: 'kapanış {{time}}',
  closesFirst: 'sen varmadan kapanıyor ({{time}})',
  unknown: 'Çalışma saatleri belirtilmemiş',
};

export const offer = {
  title: 'Fırsat',
  gift: 'Hediye',
  save: '{{amount}} indirim',
  left: '{{count}} kaldı',
  ends: 'bitiş {{when}}',
  endsFirst: 'sen varmadan bitiyor ({{when}})',
  endsFirstNotice: 'Bu fırsat sen oraya varmadan bitiyor',
  closesFirstNotice: 'Kafe sen oraya varmadan kapanıyor',
  remaining: 'kaldı',
  endsToday: 'bugün bitiyor',
  endsOn: 'bitiş {{date}}',
  priceSentence: '{{original}} yerine {{price}}',
  share: 'Paylaş',
  shareText: '{{cafe}}: {{title}}',
  linkCopied: 'Bağlantı kopyalandı',
  cafePage: '{{cafe}}, kafe sayfası',
  sold_out: 'Bu fırsat tükendi',
  ended: 'Bu fırsat sona erdi',
  paused: 'Bu fırsat şu anda geçerli değil',
  scheduled: 'Bu fırsatın başlangıcı: {{when}}',
  demo: 'Demo veri: bu fırsatlar gerçek değildir, hiçbir kafede geçmez.',
};

export const cafe = {
  title: 'Kafe',
  deals: 'Fırsatlar',
  noDeals: 'Şu anda burada fırsat yok',
  suspended: 'Bu kafe artık haritada değil',
};
