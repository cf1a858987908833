use super::Observation;
use crate::currency::Currency;

/// CSV with a `date` column and one column per currency. An empty cell has no observation.
const BUNDLED_TABLES: [&str; 2] = [
    include_str!("../../data/ecb-rates.csv"),
    include_str!("../../data/currency-api-rates.csv"),
];

pub fn read_bundled_observations() -> anyhow::Result<Vec<Observation>> {
    let mut observations = Vec::new();
    for table in BUNDLED_TABLES {
        let mut reader = csv::Reader::from_reader(table.as_bytes());
        let codes = reader.headers()?.iter().skip(1);
        let currencies: Vec<Currency> = codes.map(str::parse).collect::<Result<_, _>>()?;
        for record in reader.records() {
            let record = record?;
            let date = record[0].parse()?;
            for (&currency, cell) in currencies.iter().zip(record.iter().skip(1)) {
                if !cell.is_empty() {
                    let rate = cell.parse()?;
                    observations.push(Observation {
                        currency,
                        date,
                        rate,
                    });
                }
            }
        }
    }
    Ok(observations)
}
