const GIVEN_NAMES =
  `Ayesha Farhan Lamia Arif Ritu Omar Priya Tanvir Mitu Sabbir Nusrat Rakib Sadia Mehedi Tasnim Shuvo
  Anika Jubayer Sumaiya Nayeem Puja Mahir Ishrat Rohan Maliha Sakib Afsana Arnab Zarin Fahim Joya Kabir Nabila Dipto`.split(
    /\s+/,
  );
const FAMILY_NAMES =
  `Siddiqua Kabir Noor Mahmud Paul Faruk Sen Alam Das Khan Jahan Hasan Islam Roy Chowdhury Sarker
  Haque Biswas Talukder Mondal Karim Sultana Barua Ghosh Mirza Bhuiyan`.split(/\s+/);
const BENGALI_GIVEN_NAMES = ['রাফি', 'মায়া', 'তানিয়া', 'সুমন', 'নীলা', 'অয়ন'];
const BENGALI_FAMILY_NAMES = ['আহমেদ', 'রহমান', 'দাস', 'খাতুন', 'সরকার'];
const BENGALI_SCRIPT_SHARE = 0.08;

export function generateName(random) {
  const nameLists =
    random.getFraction() < BENGALI_SCRIPT_SHARE
      ? [BENGALI_GIVEN_NAMES, BENGALI_FAMILY_NAMES]
      : [GIVEN_NAMES, FAMILY_NAMES];
  return nameLists.map(random.pickItem).join(' ');
}

/** The 010 prefix is not allocated to a mobile operator, so these numbers reach nobody. */
export function generatePhone(random) {
  return `010${random.getInteger(10000000, 99999999)}`;
}
