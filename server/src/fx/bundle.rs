use csv::{Reader, StringRecord};

use super::Observation;

/// CSV with a `date` column and one column per currency. An empty cell has no observation.
const BUNDLED_TABLES: [&str; 2] = [
    include_str!("../../data/ecb-rates.csv"),
    include_str!("../../data/currency-api-rates.csv"),
];

/// Parses lazily, so that starting on a seeded database never holds a second copy of the rates.
pub fn read_bundled_observations() -> impl Iterator<Item = Observation> + Send {
    BUNDLED_TABLES.map(read_table).into_iter().flatten()
}

fn read_table(table: &'static str) -> impl Iterator<Item = Observation> + Send {
    let mut reader = Reader::from_reader(table.as_bytes());
    let header = reader
        .headers()
        .expect("bundled table has a header")
        .clone();
    reader.into_records().flat_map(move |record| {
        let record = record.expect("bundled table is valid CSV");
        parse_record(&header, &record).expect("bundled table has valid codes, dates and rates")
    })
}

fn parse_record(header: &StringRecord, record: &StringRecord) -> anyhow::Result<Vec<Observation>> {
    let date = record[0].parse()?;
    header
        .iter()
        .zip(record)
        .skip(1)
        .filter(|(_, cell)| !cell.is_empty())
        .map(|(code, cell)| {
            Ok(Observation {
                currency: code.parse()?,
                date,
                rate: cell.parse()?,
            })
        })
        .collect()
}
