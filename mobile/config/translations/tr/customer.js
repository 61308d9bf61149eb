export const refusals = {
  wrong_code: 'Bu kod yanlış ya da artık geçerli değil',
  too_many_codes: 'Bu adrese çok fazla kod gönderildi — bir saat sonra tekrar dene',
  too_many_wrong_codes: 'Bu adres için çok fazla yanlış kod girildi — yarın tekrar dene',
  mail_failed: 'E-postayı gönderemedik — birazdan tekrar dene',
  provider_off: 'Bu giriş yöntemi kullanılamıyor',
  provider_unreachable: 'Girişi doğrulayamadık — birazdan tekrar dene',
  bad_identity: 'Giriş kabul edilmedi — tekrar dene',
  already_holding: 'Bu fırsat için zaten bir kodun var',
  sold_out: 'Bu fırsat tükendi',
  not_live: 'Bu fırsat şu anda geçerli değil',
  limit_reached: 'Bu fırsat için kullanım hakkın doldu',
  already_used: 'Daha önce kullanılmış',
  expired: 'Süresi dolmuş',
  other_cafe: 'Başka bir kafenin kodu',
};

export const signIn = {
  title: 'Giriş yap',
  welcome: 'Hoş geldin',
  why: 'Kod almak ve kafeleri takip etmek için giriş yap. Ücretsiz, şifre gerekmez.',
  email: 'E-posta adresi',
  badEmail: 'ad@example.com gibi bir e-posta adresi gir',
  send: 'Kod gönder',
  demo: 'Bu demo e-posta göndermez. Kod, demonun çalıştığı terminale yazılır.',
  checkMail: 'Kodunu gir',
  sent: '{{email}} adresine {{digits}} haneli bir kod gönderdik. Kod {{minutes}} dakika geçerli.',
  code: 'Giriş kodu',
  badCode: 'E-postadaki {{digits}} haneli kodu gir',
  sendAgain: 'Yeni kod gönder',
  sentAgain: 'Yeni kod yolda',
  otherAddress: 'Başka bir adres kullan',
  or: 'ya da şununla devam et',
  apple: 'Apple ile giriş yap',
  google: 'Google ile giriş yap',
  asGuest: 'Misafir olarak devam et',
};

export const claim = {
  getCode: 'Kod al',
  closed: 'Kafe şu anda kapalı, kod ise yalnızca {{minutes}} dakika geçerli.',
  tooFar: 'Yürüyüş, kodun süresinden ({{minutes}} dakika) uzun. Kodunu yaklaşınca al.',
  open: 'Açık bir kodun var (bitiş {{when}})',
  redeemed: 'Son kodun kullanıldı ({{when}})',
  expired: 'Son kodunun süresi doldu ({{when}})',
};

export const codeStatus = {
  open: 'Geçerli',
  redeemed: 'Kullanıldı',
  expired: 'Süresi doldu',
  cancelled: 'İptal edildi',
};

export const code = {
  title: 'Kodun',
  showAtTill: 'Bunu kasada göster',
  pay: 'ödenecek ',
  qr: 'Kodunun karekodu',
  copy: 'Kodu kopyala',
  copied: 'Kod kopyalandı',
  left: 'kaldı',
  until: 'bitiş {{when}}',
  redeemed: '{{when}} · Afiyet olsun!',
  expired: '{{when}} · Zamanında kullanılmadı',
  cancelled: 'Artık kasada geçmez',
  cancel: 'İptal et',
  cancelQuestion: 'Kod iptal edilsin mi?',
  cancelWarning: 'Kod geçersiz olur ve bu hakkı başkası alabilir.',
  cancelConfirm: 'Kodu iptal et',
  keep: 'Kalsın',
  toOffer: 'Fırsatı gör',
  none: 'Henüz kodun yok. Haritadan bir fırsat seç ve “Kod al”a dokun.',
  signInToSee: 'Kodlarını görmek için giriş yap',
};

export const favourites = {
  title: 'Favoriler',
  empty: 'Bir kafeyi takip etmek için kalbe dokun.',
  why: 'Yeni bir fırsat açtığında haberin olur.',
  follow: 'Takip et: {{cafe}}',
  unfollow: 'Takibi bırak: {{cafe}}',
  removed: '{{cafe}} çıkarıldı',
  undo: 'Geri almak için dokun',
};

export const pushes = { newDeal: '{{cafe}}: yeni fırsat', channel: 'Yeni fırsatlar' };

export const profile = {
  title: 'Profil',
  guest: 'Misafir olarak geziniyorsun',
  myCodes: 'Kodlarım',
  allCodes: 'Tüm kodları gör',
  account: 'Hesap',
  noEmail: 'E-posta adresi olmadan giriş yapıldı',
  notifications: 'Bildirimler',
  notificationsDetail: 'Takip ettiğin kafelerin yeni fırsatları',
  notificationsBlocked: 'Telefonun bu uygulamanın bildirimlerini engelliyor.',
  settings: 'Ayarlar',
  addCafe: 'Kafeni ekle',
  addCafeDetail: 'Mahallendeki müşterilere ulaş',
  application: 'Kafe başvurun',
  pending: 'İnceleniyor',
  rejected: 'Onaylanmadı',
  panel: 'İşletme paneli',
  review: 'Başvuruları incele',
  signOut: 'Çıkış yap',
  delete: 'Hesabı sil',
  deleteQuestion: 'Hesabın silinsin mi?',
  deleteWarning: 'Kodların ve favorilerin de tüm cihazlardan silinir. Bu işlem geri alınamaz.',
  deleteCafeWarning: '{{cafe}} haritadan kaldırılır ve aboneliği sona erer.',
  deleteConfirm: 'Hesabımı sil',
  deleted: 'Hesabın silindi',
};
