use std::fmt;
use std::str::FromStr;
use std::sync::LazyLock;

use serde::{Deserialize, Deserializer, Serialize, Serializer, de};

#[derive(Debug, Deserialize, PartialEq, Eq, PartialOrd, Ord, Hash)]
struct CurrencyRecord {
    code: String,
    exponent: u32,
}

/// Sorted by `code`.
static CURRENCY_RECORDS: LazyLock<Vec<CurrencyRecord>> = LazyLock::new(|| {
    csv::Reader::from_reader(include_str!("../data/currencies.csv").as_bytes())
        .deserialize()
        .collect::<Result<_, _>>()
        .expect("data/currencies.csv has the columns code and exponent")
});

/// A supported ISO 4217 currency.
#[derive(Clone, Copy, Debug, PartialEq, Eq, PartialOrd, Ord, Hash)]
pub struct Currency(&'static CurrencyRecord);

#[derive(Debug, thiserror::Error)]
#[error("expected a supported ISO 4217 currency code, such as USD")]
pub struct UnknownCurrencyError;

impl Currency {
    pub fn list_all() -> impl Iterator<Item = Self> {
        CURRENCY_RECORDS.iter().map(Self)
    }

    pub fn code(self) -> &'static str {
        &self.0.code
    }

    /// The number of decimals in an amount: 2 for USD, 0 for JPY.
    pub fn exponent(self) -> u32 {
        self.0.exponent
    }

    pub fn is_euro(self) -> bool {
        self.code() == "EUR"
    }
}

impl FromStr for Currency {
    type Err = UnknownCurrencyError;

    fn from_str(code: &str) -> Result<Self, Self::Err> {
        CURRENCY_RECORDS
            .binary_search_by_key(&code, |record| &record.code)
            .map(|index| Self(&CURRENCY_RECORDS[index]))
            .map_err(|_| UnknownCurrencyError)
    }
}

impl fmt::Display for Currency {
    fn fmt(&self, formatter: &mut fmt::Formatter<'_>) -> fmt::Result {
        formatter.write_str(self.code())
    }
}

impl Serialize for Currency {
    fn serialize<S: Serializer>(&self, serializer: S) -> Result<S::Ok, S::Error> {
        serializer.serialize_str(self.code())
    }
}

impl<'de> Deserialize<'de> for Currency {
    fn deserialize<D: Deserializer<'de>>(deserializer: D) -> Result<Self, D::Error> {
        String::deserialize(deserializer)?
            .parse()
            .map_err(de::Error::custom)
    }
}
